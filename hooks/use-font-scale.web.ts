import { useState } from 'react';

const DEFAULT_ROOT_SIZE = 16;

/** A browser's text size setting changes the root font size. */
export const useFontScale = () =>
  useState(() => parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_ROOT_SIZE)[0];
