import { FramePump } from '@/api/link/frame-pump';

async function pumpFrames(count: number, afterAdding: (pump: FramePump) => void = () => {}) {
  const [shown, closed, acknowledged] = [[], [], []] as number[][];
  const pump = new FramePump({ onFinished: (header) => acknowledged.push(header.seq) });
  pump.setDisplay({ showFrame: async (jpeg) => void shown.push(jpeg.size) });
  for (let seq = 1; seq <= count; seq += 1) {
    pump.addFrame({ header: { seq }, jpeg: { size: seq, close: () => closed.push(seq) } } as never);
  }
  afterAdding(pump);
  await new Promise(setImmediate);
  return { shown, closed: closed.sort(), acknowledged };
}

test('frames that are overtaken while one is decoded are dropped', async () => {
  expect(await pumpFrames(4)).toMatchObject({ shown: [1, 4], acknowledged: [1, 4] });
});

test('every blob is closed, dropped ones too', async () => {
  expect((await pumpFrames(4)).closed).toEqual([1, 2, 3, 4]);
});

test('frames of a closed link are released and not acknowledged', async () => {
  expect(await pumpFrames(2, (pump) => pump.clear())).toMatchObject({ closed: [1, 2], acknowledged: [] });
});
