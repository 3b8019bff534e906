import { NO_POSITION } from '@field-notices/domain';
import { vi, type Mock, type MockInstance } from 'vitest';
import type { Shot } from '@/services/evidence/createEvidenceServices';
import type { TestDevice } from '../device/createTestDevice';

export const shotOn = (device: TestDevice): Shot & { shoot: Mock<Shot['shoot']> } => ({
  label: null,
  position: NO_POSITION,
  shoot: vi.fn(() => device.evidence.shoot()),
});

export const pathsOn = ({ disk }: TestDevice): string[] => [...disk.files.contents.keys()].sort();

/** No photo is finished until `release` is called. */
export function holdDarkroom({ evidence }: TestDevice): { develop: MockInstance; release(): void } {
  const { develop: real } = evidence.darkroom;
  let release = (): void => undefined;
  const released = new Promise<void>((resolve) => (release = resolve));
  const develop = vi.spyOn(evidence.darkroom, 'develop').mockImplementation(async (...args) => {
    const developed = await real(...args);
    await released;
    return developed;
  });
  return { develop, release };
}
