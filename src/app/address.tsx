export { AddressScreen as default } from '@/components/connect/AddressScreen';
