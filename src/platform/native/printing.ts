import { printToFileAsync } from 'expo-print';

import type { Printing } from '../system';

const MARGIN_POINTS = 48;

export const printing: Printing = {
  async renderPdf(html) {
    const result = await printToFileAsync({
      html,
      margins: {
        top: MARGIN_POINTS,
        right: MARGIN_POINTS,
        bottom: MARGIN_POINTS,
        left: MARGIN_POINTS,
      },
    });
    // When rendering yields no data, iOS resolves without a `uri` instead of rejecting.
    if (!result?.uri) throw new Error('printToFileAsync resolved without a uri');
    return result.uri;
  },
};
