import { describe, expect, it } from 'vitest';

import { parseTypedCount } from '../parseTypedCount';

describe('parseTypedCount', () => {
  it.each([
    ['50', 50],
    [' 050 ', 50],
    ['５０', 50],
    ['1,000', 1000],
    ['１，０００', 1000],
    ['1 000', 1000],
    ['50.0', 50],
  ])('reads %j as %i', (text, value) => {
    expect(parseTypedCount(text)).toEqual({ status: 'valid', value });
  });

  it.each([
    ['12.5', 13],
    ['12,4', 12],
    ['１２。５', 13],
    ['0.2', 1],
  ])('rounds the fraction %j to %i', (text, value) => {
    expect(parseTypedCount(text)).toEqual({ status: 'rounded', value });
  });

  it('limits a huge number to a safe integer', () => {
    expect(parseTypedCount('9'.repeat(400))).toEqual({ status: 'valid', value: 99_999 });
  });

  it.each([
    ['', 'empty'],
    ['　', 'empty'],
    ['0', 'notPositive'],
    ['-5', 'notPositive'],
    ['−５', 'notPositive'],
    ['fifty', 'notNumeric'],
    ['1e3', 'notNumeric'],
    ['1.2.3', 'notNumeric'],
  ])('reports %j as %s', (text, status) => {
    expect(parseTypedCount(text)).toEqual({ status });
  });
});
