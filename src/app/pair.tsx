export { PairingLinkReceiver as default } from '@/components/connect/PairingLinkReceiver';
