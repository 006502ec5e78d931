import { describe, expect, it } from 'vitest';

import { estimateAgeInMonth, findOpeningAgeProblem, getMonthIndex, parsePlanAge } from '..';

describe('parsePlanAge', () => {
  it.each([
    ['0', 0],
    [' 07 ', 7],
    ['९', 9],
    ['30', 30],
  ])('reads "%s" as %i', (text, expected) => {
    expect(parsePlanAge(text)).toBe(expected);
  });

  it.each(['', '31', '2.5', '-1', 'two'])('refuses "%s"', (text) => {
    expect(parsePlanAge(text)).toBeNull();
  });
});

describe('estimateAgeInMonth', () => {
  it.each([
    ['2026-04-01', 23],
    ['2027-01-10', 22],
  ])('puts a girl of 2 on %s at %i in April 2047', (today, expected) => {
    expect(estimateAgeInMonth(2, getMonthIndex('2047-04-01'), today)).toBe(expected);
  });
});

describe('findOpeningAgeProblem', () => {
  it.each([
    [9, '2026-27', null],
    [10, '2026-27', 'tooOld'],
    [10, '2018-19', 'tooOld'],
    [9, '2027-28', null],
    [9, '2028-29', 'tooOld'],
    [0, '2025-26', null],
    [0, '2024-25', 'notBorn'],
    [5, '2020-21', null],
    [5, '2019-20', 'notBorn'],
  ])('for age %i in January 2027 and a start in %s is %s', (age, startFy, expected) => {
    expect(findOpeningAgeProblem(age, startFy, '2027-01-10')).toBe(expected);
  });
});
