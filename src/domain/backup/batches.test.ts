import { createBatchMapper } from './batches';

test('reports progress across several lists', async () => {
  const onProgress = jest.fn();
  const mapBatches = createBatchMapper(1000, onProgress);

  await mapBatches(Array(250).fill(0), () => null);
  await mapBatches(Array(750).fill(0), () => null);

  expect(onProgress.mock.calls.flat()).toEqual([0.25, 0.75, 1]);
});

test('awaits the listener before the next batch', async () => {
  const events: string[] = [];
  const mapBatches = createBatchMapper(1000, async () => {
    await new Promise((resolve) => setTimeout(resolve, 0));
    events.push('yield');
  });

  await mapBatches(Array(1000).fill(0), () => events.push('batch'));

  expect(events).toEqual(['batch', 'yield', 'batch', 'yield']);
});
