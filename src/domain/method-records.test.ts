import { findLatestForMethod } from './method-records';

describe('findLatestForMethod', () => {
  const records = [
    { id: 1, methodId: 'hop_up' },
    { id: 2, methodId: 'hop_up' },
    { id: 3, methodId: 'boom_lift' },
  ];

  it('returns the last record with methodId', () => {
    expect(findLatestForMethod(records, 'hop_up').id).toBe(2);
  });

  it('returns null when no record has methodId', () => {
    expect(findLatestForMethod(records, 'podium_step')).toBeNull();
  });
});
