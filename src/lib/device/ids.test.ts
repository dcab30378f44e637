import { randomUUID } from 'expo-crypto';

import { generateId } from '@/lib/device/ids';

jest.mock('expo-crypto', () => ({ randomUUID: jest.fn() }));

describe('generateId', () => {
  it('returns a UUID from the native generator', () => {
    const expectedId = '5f0c1a52-7d0e-4c3b-9a41-2b6f8e1d9c07';
    jest.mocked(randomUUID).mockReturnValue(expectedId);

    expect(generateId()).toBe(expectedId);
  });
});
