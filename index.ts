import { createPhoneServices } from '@/device/phone-services';
import { startApp } from '@/start-app';

// Store billing will supply the AccessService. Until then, this build grants no access.
startApp({ ...createPhoneServices(), access: null });
