/** Returns a one-page PDF. `heading` is ASCII with no parentheses or backslashes. */
export function createSamplePdf(heading: string): Uint8Array {
  const content = `BT /F1 24 Tf 72 700 Td (${heading}) Tj /F1 12 Tf 0 -32 Td (This is a sample.) Tj ET`;
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    '<< /Type /Pages /Kids [3 0 R] /Count 1 >>',
    '<< /Type /Page /Parent 2 0 R /MediaBox [0 0 612 792] /Contents 4 0 R /Resources << /Font << /F1 5 0 R >> >> >>',
    `<< /Length ${content.length} >>\nstream\n${content}\nendstream`,
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>',
  ];

  let body = '%PDF-1.4\n';
  let crossReferences = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  objects.forEach((object, index) => {
    crossReferences += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  });
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R >>\n`;
  return new TextEncoder().encode(
    `${body}${crossReferences}${trailer}startxref\n${body.length}\n%%EOF\n`,
  );
}

async function drawJpeg(
  width: number,
  height: number,
  drawImage: (context: OffscreenCanvasRenderingContext2D) => void,
): Promise<Uint8Array> {
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('OffscreenCanvas has no 2d context');
  drawImage(context);
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg' });
  return new Uint8Array(await jpeg.arrayBuffer());
}

export function drawThumbnail(): Promise<Uint8Array> {
  return drawJpeg(320, 240, (context) => context.fillRect(0, 0, 320, 240));
}

export function drawCertificate(): Promise<Uint8Array> {
  return drawJpeg(850, 1100, (context) => {
    context.fillStyle = '#fbf8ef';
    context.fillRect(0, 0, 850, 1100);
    context.strokeStyle = '#5a70b8';
    context.lineWidth = 14;
    context.strokeRect(40, 40, 770, 1020);
    context.fillStyle = '#2b2a27';
    context.font = '54px serif';
    context.textAlign = 'center';
    context.fillText('Sample certificate', 425, 190);
    context.fillStyle = '#c4beb2';
    for (let lineIndex = 0; lineIndex < 10; lineIndex += 1) {
      context.fillRect(120, 290 + lineIndex * 70, 610 - (lineIndex % 3) * 120, 14);
    }
  });
}

export function drawLandscape(): Promise<Uint8Array> {
  const circles = [
    { color: '#f6dfa4', x: 820, y: 260, radius: 90 },
    { color: '#8fae93', x: 950, y: 1100, radius: 700 },
    { color: '#5f8568', x: 220, y: 950, radius: 620 },
  ];
  return drawJpeg(1200, 900, (context) => {
    context.fillStyle = '#cfe3ee';
    context.fillRect(0, 0, 1200, 900);
    for (const { color, x, y, radius } of circles) {
      context.fillStyle = color;
      context.beginPath();
      context.arc(x, y, radius, 0, 2 * Math.PI);
      context.fill();
    }
    context.fillStyle = '#6f9fb8';
    context.fillRect(0, 640, 1200, 260);
  });
}
