export { ViewfinderScreen as default } from '@/components/viewfinder/ViewfinderScreen';
