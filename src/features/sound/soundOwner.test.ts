import fc from 'fast-check';

import { createSoundOwner } from './soundOwner';
import { waitFor } from './waitFor';

const ticks = async (count) => {
  for (let tick = 0; tick < count; tick++) await Promise.resolve();
};

test('any run of rapid requests never has two sounds at once, and leaves none behind', async () => {
  const request = fc.record({
    kind: fc.constantFrom('endless', 'brief', 'failing', 'stop'),
    wait: fc.nat(12),
    slowToStop: fc.nat(20),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(request, { maxLength: 30 }), async (requests) => {
      const owner = createSoundOwner();
      const results = [];
      let sounding = 0;
      let most = 0;
      for (const { kind, wait, slowToStop } of requests) {
        const sound = async (signal) => {
          most = Math.max(most, ++sounding);
          if (kind === 'endless') await waitFor(signal, () => undefined);
          await ticks(slowToStop);
          sounding--;
          if (kind === 'failing') throw new Error('broken');
        };
        if (kind === 'stop') owner.stop();
        else results.push(owner.play('original', sound).catch(() => {}));
        await ticks(wait);
      }
      owner.stop();
      await Promise.all(results);
      expect([most <= 1, sounding, owner.current()]).toEqual([true, 0, null]);
    }),
    { seed: 7 },
  );
});

test('only the last of several waiting sounds plays, and its failure reaches the caller', async () => {
  const owner = createSoundOwner();
  const skipped = jest.fn();
  void owner.play('voice', skipped);
  await expect(owner.play('take', () => Promise.reject(new Error('gone')))).rejects.toThrow('gone');
  expect(skipped).not.toHaveBeenCalled();
  expect(owner.current()).toBeNull();
});
