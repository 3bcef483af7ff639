import { readFileSync, readdirSync } from 'node:fs';
import { expect, test } from 'vitest';
import { findInvalidWorkletCalls } from './workletCalls';

test.each([
  "function follow() { 'worklet'; return getOffset(); }",
  'useAnimatedStyle(() => ({ top: getOffset() }));',
  'Gesture.Pan().maxPointers(1).onUpdate(() => offset.set(getOffset()));',
])('a call to a plain function is reported in %s', (source) => {
  expect(findInvalidWorkletCalls({ 'Grid.tsx': source })).toEqual(['Grid.tsx: getOffset']);
});

test('a worklet may call a worklet from another file', () => {
  const sourceByFile = {
    'Grid.tsx': 'useAnimatedStyle(() => ({ top: getOffset() }));',
    'offsets.ts': "export function getOffset() { 'worklet'; return 0; }",
  };
  expect(findInvalidWorkletCalls(sourceByFile)).toEqual([]);
});

test('a gesture that runs on the JavaScript thread may call any function', () => {
  const source = 'Gesture.Tap().runOnJS(true).onEnd(() => onPress());';
  expect(findInvalidWorkletCalls({ 'Chart.tsx': source })).toEqual([]);
});

test("the app's worklets call only worklets", () => {
  const sources = readdirSync('src', { recursive: true, encoding: 'utf8' })
    .filter((file) => /\.tsx?$/.test(file))
    .map((file) => [file, readFileSync(`src/${file}`, 'utf8')])
    .filter(([, source]) => /worklet|reanimated|gesture-handler/.test(source));
  expect(sources).not.toHaveLength(0);
  expect(findInvalidWorkletCalls(Object.fromEntries(sources))).toEqual([]);
});
