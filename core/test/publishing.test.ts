import fc from 'fast-check';
import { expect, test } from 'vitest';
import { monthOf, PLAN_LIMITS, upgradeCode, upgradeReasonOf } from '../src/plans';
import { scheduleProblem } from '../src/publishing';

const moments = fc.date({ min: new Date('2000-01-01'), max: new Date('2200-01-01'), noInvalidDate: true });

test('every moment is in one UTC month, and months leave no gap', () => {
  fc.assert(
    fc.property(moments, (moment) => {
      const { start, end } = monthOf(moment);
      expect(start.toISOString()).toBe(`${moment.toISOString().slice(0, 7)}-01T00:00:00.000Z`);
      expect(monthOf(end).start).toEqual(end);
      expect(monthOf(new Date(end.getTime() - 1)).start).toEqual(start);
    }),
  );
});

test('ten minutes ahead is the first time that can be scheduled', () => {
  fc.assert(
    fc.property(moments, fc.constantFrom('draft', 'scheduled', 'failed'), (now, status) => {
      const problemIn = (ms: number) => scheduleProblem(status, new Date(now.getTime() + ms), now);
      expect([599_999, 600_000, NaN].map(problemIn)).toEqual(['too_soon', undefined, 'too_soon']);
    }),
  );
});

test('Pro answers every Free limit, and its own limit offers no upgrade', () => {
  for (const [limit, { free, pro }] of Object.entries(PLAN_LIMITS)) {
    expect(pro).toBeGreaterThan(free);
    expect(upgradeReasonOf(upgradeCode(limit))).toBe(limit);
  }
  expect(upgradeReasonOf('pro_limit')).toBeUndefined();
});
