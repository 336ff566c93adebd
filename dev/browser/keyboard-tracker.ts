import type { Vector3 } from '@/api/protocol/fields';
import type { MotionTracker } from '@/api/tracker';
import {
  addScaledVector,
  createRotation,
  multiplyRotations,
  rotateVector,
  X_AXIS,
  Z_AXIS,
} from '@/motion/rotation';
import { getMonotonicSeconds } from '@/utils/clock';
import { clampToRange } from '@/utils/range';

const SAMPLE_INTERVAL_SECONDS = 1 / 60;
const WALK_METERS_PER_SECOND = 2;
const NUDGE_METERS = 0.1;
const RADIANS_PER_PIXEL = 0.0025;
const PITCH_RANGE = { min: -1.4, max: 1.4 };

const WALK_KEYS: Record<string, Vector3> = {
  KeyW: [0, 1, 0],
  KeyS: [0, -1, 0],
  KeyA: [-1, 0, 0],
  KeyD: [1, 0, 0],
  KeyE: [0, 0, 1],
  KeyQ: [0, 0, -1],
};
const NUDGE_KEYS: Record<string, Vector3> = {
  ArrowUp: [0, 1, 0],
  ArrowDown: [0, -1, 0],
  ArrowLeft: [-1, 0, 0],
  ArrowRight: [1, 0, 0],
};

/** A phone that is turned by dragging the picture and carried about with the keys. */
export const keyboardTracker: MotionTracker = {
  start(listener) {
    let position: Vector3 = [0, 0, 0];
    let heading = 0;
    let pitch = 0;
    let isDragging = false;
    let sampleTime = getMonotonicSeconds();
    let timer: ReturnType<typeof setTimeout>;
    const heldKeys = new Set<string>();
    const controller = new AbortController();

    function addWindowListener<Type extends keyof WindowEventMap>(
      type: Type,
      handle: (event: WindowEventMap[Type]) => void,
    ): void {
      window.addEventListener(type, handle, { signal: controller.signal, capture: true });
    }

    function movePhone(direction: Vector3 | undefined, meters: number): void {
      if (direction)
        position = addScaledVector(
          position,
          rotateVector(direction, createRotation(Z_AXIS, heading)),
          meters,
        );
    }

    // Like a real sensor, this keeps its own time: a busy page gets the samples late, but gets them all.
    function sendDueSamples(): void {
      const now = getMonotonicSeconds();
      sampleTime = Math.max(sampleTime, now - 1);
      for (; sampleTime <= now; sampleTime += SAMPLE_INTERVAL_SECONDS) {
        for (const code of heldKeys)
          movePhone(WALK_KEYS[code], WALK_METERS_PER_SECOND * SAMPLE_INTERVAL_SECONDS);
        const quat = multiplyRotations(
          createRotation(Z_AXIS, heading),
          createRotation(X_AXIS, Math.PI / 2 + pitch),
        );
        listener.onSample({ t: sampleTime, pos: position, quat, screenRotation: 0 });
      }
      timer = setTimeout(sendDueSamples, Math.ceil((sampleTime - getMonotonicSeconds()) * 1000));
    }

    addWindowListener('keydown', ({ code, target, ctrlKey, metaKey }) => {
      const isTyping = target instanceof HTMLInputElement && target.type !== 'checkbox';
      if (isTyping || ctrlKey || metaKey) return;
      heldKeys.add(code);
      movePhone(NUDGE_KEYS[code], NUDGE_METERS);
    });
    addWindowListener('keyup', ({ code }) => heldKeys.delete(code));
    addWindowListener('blur', ({ target }) => target === window && heldKeys.clear());
    addWindowListener('pointerdown', ({ target }) => (isDragging = target instanceof HTMLCanvasElement));
    addWindowListener('pointermove', ({ buttons, movementX, movementY }) => {
      if (!isDragging || buttons === 0) return;
      heading -= movementX * RADIANS_PER_PIXEL;
      pitch = clampToRange(pitch - movementY * RADIANS_PER_PIXEL, PITCH_RANGE);
    });

    listener.onStatus({ level: 'full', problem: null });
    sendDueSamples();
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  },
};
