import { withoutRealData } from './real-data';

export function teardown(): void {
  if (withoutRealData)
    console.log('Skipped the tests on real timetables and boundaries. REAL_DATA names their folder.');
}
