import { collectFindings, compareFlags } from './flags';

describe('compareFlags', () => {
  it('sorts Go, then Check, then NotSuitable', () => {
    expect(['NotSuitable', 'Go', 'Check'].sort(compareFlags)).toEqual([
      'Go',
      'Check',
      'NotSuitable',
    ]);
  });
});

describe('collectFindings', () => {
  const taskFinding = { rule: 'task', flag: 'Check' };
  const groundFinding = { rule: 'ground', flag: 'Check' };
  const dutyFinding = { rule: 'duty', flag: 'NotSuitable' };

  it('omits null results', () => {
    expect(collectFindings([null, taskFinding, null])).toEqual([taskFinding]);
  });

  it('sorts stably, worst first', () => {
    expect(collectFindings([taskFinding, groundFinding, dutyFinding])).toEqual([
      dutyFinding,
      taskFinding,
      groundFinding,
    ]);
  });
});
