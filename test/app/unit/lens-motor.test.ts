import { LensMotor } from '@/motion/lens-motor';

function runZoom(from: number, to: number) {
  const motor = new LensMotor(0.08);
  motor.jumpTo(from);
  motor.moveTo(to);
  const values = [from];
  while (motor.isMoving) {
    motor.advance(1 / 60);
    values.push(motor.value!);
  }
  return values;
}

test('a zoom arrives exactly, without overshooting', () => {
  const values = runZoom(24, 85);

  expect([Math.max(...values), values.at(-1)]).toEqual([85, 85]);
});

test('a zoom eases in', () => {
  const values = runZoom(24, 85);
  const steps = values.slice(1).map((value, index) => Math.log(value / values[index]!));

  expect(steps[0]).toBeLessThan(Math.max(...steps) / 3);
});

test('zooms by the same ratio take the same course', () => {
  expect(runZoom(100, 200)[10]).toBeCloseTo(runZoom(10, 20)[10]! * 10, 6);
});
