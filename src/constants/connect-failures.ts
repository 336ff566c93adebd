import type { ConnectFailure } from '@/api/link/handshake';

export const CONNECT_FAILURE_TEXT: Record<ConnectFailure, { title: string; advice: string }> = {
  timeout: {
    title: 'Connection timeout',
    advice:
      'Check that both devices are on the same Wi-Fi, and that the computer’s firewall lets Blender’s Python in.',
  },
  refused: {
    title: 'Connection refused',
    advice:
      'Press Start in Blender’s Dollyhand panel and check the port. If this phone asks about the local network, allow it.',
  },
  version: {
    title: 'Update the plug-in',
    advice: 'Its version doesn’t match this app’s. Install the latest Dollyhand add-on in Blender.',
  },
  wifiOff: {
    title: 'Wi-Fi off',
    advice: 'Join the same Wi-Fi as the computer. If this phone is the hotspot, connect anyway.',
  },
  unpaired: {
    title: 'Not paired',
    advice:
      'The code was already used, or this phone was revoked. Scan the new code, or ask Blender to allow it.',
  },
  denied: { title: 'Denied in Blender', advice: 'Try again, and press Allow in Blender’s Dollyhand panel.' },
  expired: {
    title: 'No answer in Blender',
    advice: 'Try again, and press Allow in Blender within a minute.',
  },
  busy: {
    title: 'Another phone is connected',
    advice: 'Blender takes one phone at a time. Disconnect the other one.',
  },
  wrongDesktop: {
    title: 'Another computer has that address',
    advice: 'Scan its code again to get the new address. Your takes and settings stay.',
  },
  keychain: {
    title: 'Pairing can’t be read',
    advice: 'This phone’s secure storage didn’t answer. Unlock it and try again.',
  },
  lost: {
    title: 'Connection lost',
    advice: 'Check the Wi-Fi and that Blender is open. A take in progress was kept up to the break.',
  },
};
