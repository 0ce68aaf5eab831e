import { setImmediate as letOthersRun } from 'node:timers/promises';
import PdfDocument from 'pdfkit';
import QrCode from 'qrcode';
import { byId } from '@congress/core/collections';
import { sessionQrPayload } from '@congress/core/programme/qrPayload';
import {
  calendarDayOf,
  clockTime,
  programmeDayOf,
} from '@congress/core/time/zone';
import { readSessions, readVenue } from '../bundle/readContent';
import type { Db } from '../database/connection';
import { FONTS } from '../fonts';
import { Refusal } from '../refusal';

const MARGIN = 56;
const CODE_TOP = 420;
const CODE_SIDE = 330;

function drawCode(pdf: PDFKit.PDFDocument, payload: string) {
  const { modules } = QrCode.create(payload);
  pdf
    .save()
    .translate((pdf.page.width - CODE_SIDE) / 2, CODE_TOP)
    .scale(CODE_SIDE / modules.size);
  modules.data.forEach((dark, index) => {
    if (dark) {
      pdf.rect(index % modules.size, Math.floor(index / modules.size), 1, 1);
    }
  });
  pdf.fill().restore();
}

/** One A4 page for each session, in order of time. */
export async function qrCodesPdf(
  db: Db,
  congressId: string,
  { day, roomId }: { day?: string; roomId?: string },
) {
  const { congress, rooms } = await readVenue(db, congressId);
  const { zone } = congress;
  const roomById = byId(rooms);
  const sessions = (await readSessions(db, congressId))
    .filter(
      session =>
        !session.cancelled &&
        (!roomId || session.roomId === roomId) &&
        (!day || programmeDayOf(session.startsAt, zone) === day),
    )
    .sort((a, b) => a.startsAt - b.startsAt);
  if (sessions.length === 0) {
    throw new Refusal(
      'no_sessions',
      'There is no session for that day and room.',
    );
  }
  const pdf = new PdfDocument({
    autoFirstPage: false,
    font: FONTS.regular,
    info: { Title: congress.name },
  });
  pdf.registerFont('regular', FONTS.regular).registerFont('bold', FONTS.bold);
  const write = (
    text: string,
    font: keyof typeof FONTS,
    size: number,
    top: number,
    height: number,
  ) =>
    pdf
      .font(font)
      .fontSize(size)
      .text(text, MARGIN, top, { align: 'center', height, ellipsis: true });

  for (const { title, startsAt, endsAt, qrCode, ...session } of sessions) {
    pdf.addPage({ size: 'A4', margin: MARGIN });
    write(congress.name, 'regular', 14, MARGIN, 36);
    write(title, 'bold', title.length > 120 ? 20 : 28, 104, 176);
    write(
      `${calendarDayOf(startsAt, zone)}   ${clockTime(startsAt, zone)}–${clockTime(endsAt, zone)}`,
      'regular',
      22,
      290,
      30,
    );
    write(
      roomById.get(session.roomId ?? '')?.name ?? '',
      'regular',
      22,
      324,
      56,
    );
    drawCode(pdf, sessionQrPayload(congressId, qrCode));
    await letOthersRun();
  }
  pdf.end();
  return pdf;
}
