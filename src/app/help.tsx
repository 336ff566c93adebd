export { InstallHelpScreen as default } from '@/components/settings/InstallHelpScreen';
