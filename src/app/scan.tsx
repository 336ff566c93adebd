export { ScanScreen as default } from '@/components/connect/ScanScreen';
