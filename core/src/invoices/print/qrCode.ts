import { range } from "es-toolkit";
import QRCode from "qrcode";

/** Portugal requires byte mode and at least this version. Both countries require level M. */
const MIN_VERSION = 9;

interface QrCodeShape {
  moduleCount: number;
  /** SVG path data in which one unit is one module. */
  path: string;
}

export function createQrCode(text: string): QrCodeShape {
  const segments = [{ mode: "byte" as const, data: new TextEncoder().encode(text) }];
  const options = { errorCorrectionLevel: "M" } as const;
  const version = Math.max(MIN_VERSION, QRCode.create(segments, options).version);
  const { modules } = QRCode.create(segments, { ...options, version });
  const indexes = range(modules.size);
  const squares = indexes.flatMap((row) =>
    indexes
      .filter((column) => modules.get(row, column))
      .map((column) => `M${column} ${row}h1v1h-1z`),
  );
  return { moduleCount: modules.size, path: squares.join("") };
}
