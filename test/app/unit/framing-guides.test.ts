import { DEFAULT_TOOL_SETTINGS } from '@/api/host-settings';
import { buildGuidePaths } from '@/utils/framing-guides';

const FRAME = { width: 160, height: 90 };

test('nothing is drawn by default', () => {
  expect(buildGuidePaths(FRAME, DEFAULT_TOOL_SETTINGS)).toEqual({ mask: '', lines: '' });
});

test('thirds divide the part of the frame that the mask leaves', () => {
  expect(buildGuidePaths(FRAME, { ...DEFAULT_TOOL_SETTINGS, aspectMask: '1:1', thirds: true })).toEqual({
    mask: 'M0 0h160v90h-160zM35 0h90v90h-90z',
    lines: 'M65 0v90M35 30h90M95 0v90M35 60h90',
  });
});
