/** The geometry of a label roll or sheet. The grid is centred on the page. */
export interface LabelFormat {
  labelWidthMm: number;
  labelHeightMm: number;
  pageWidthMm: number;
  pageHeightMm: number;
  columnCount: number;
  rowCount: number;
  columnGapMm: number;
}

function defineRoll(widthMm: number, heightMm: number): LabelFormat {
  return {
    labelWidthMm: widthMm,
    labelHeightMm: heightMm,
    pageWidthMm: widthMm,
    pageHeightMm: heightMm,
    columnCount: 1,
    rowCount: 1,
    columnGapMm: 0,
  };
}

const A4_SHEET = {
  pageWidthMm: 210,
  pageHeightMm: 297,
  labelHeightMm: 38.1,
  rowCount: 7,
  columnGapMm: 2.5,
};

export const LABEL_FORMATS = {
  roll62x29: defineRoll(62, 29),
  roll89x36: defineRoll(89, 36),
  roll100x50: defineRoll(100, 50),
  sheet21: { ...A4_SHEET, labelWidthMm: 63.5, columnCount: 3 },
  sheet14: { ...A4_SHEET, labelWidthMm: 99.1, columnCount: 2 },
} satisfies Record<string, LabelFormat>;

export type LabelFormatId = keyof typeof LABEL_FORMATS;

export const LABEL_FORMAT_IDS = Object.keys(LABEL_FORMATS) as LabelFormatId[];

export function getLabelsPerPage(format: LabelFormat): number {
  return format.columnCount * format.rowCount;
}
