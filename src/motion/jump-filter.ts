import { vec3 } from 'gl-matrix';

import type { Vector3 } from '@/api/protocol/fields';
import { getMedian } from '@/utils/statistics';

import { addScaledVector } from './rotation';

const VELOCITY_COUNT = 5;
const JUMP_METERS = 0.02;

/** Removes the steps that a world tracker makes when it corrects its map. */
export class JumpFilter {
  private previous: { time: number; position: Vector3 } | null = null;
  private velocities: Vector3[] = [];
  private offset: Vector3 = [0, 0, 0];

  /** Metres a second, by the median of the last few steps. Null until there has been a step. */
  getSpeed(): number | null {
    return this.velocities.length === 0 ? null : vec3.length(this.getMedianVelocity());
  }

  filterPosition(time: number, position: Vector3): Vector3 {
    if (this.previous) {
      const seconds = time - this.previous.time;
      const step = addScaledVector(position, this.previous.position, -1);
      const miss = addScaledVector(step, this.getMedianVelocity(), -seconds);
      if (vec3.length(miss) > JUMP_METERS) this.offset = addScaledVector(this.offset, miss, 1);
      // A jump's own velocity is kept too: the median ignores one, and follows a real change of speed.
      this.velocities = [...this.velocities, addScaledVector([0, 0, 0], step, 1 / seconds)].slice(
        -VELOCITY_COUNT,
      );
    }
    this.previous = { time, position };
    return addScaledVector(position, this.offset, -1);
  }

  private getMedianVelocity(): Vector3 {
    const getAxisMedian = (axis: 0 | 1 | 2): number =>
      getMedian(this.velocities.map((each) => each[axis])) ?? 0;
    return [getAxisMedian(0), getAxisMedian(1), getAxisMedian(2)];
  }
}
