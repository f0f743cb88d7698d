const STOP =
  /^(?:(?:oh|no|ok|okay|please|just|whoa|wait) )*(?:(?:emergency )?(?:stop|halt) ?)+(?:it|that|everything|moving|(?:the |my )?(?:desk|treadmill|belt|bike|elliptical))?(?: (?:now|please))*$/;

/** A plain call to stop, which the app obeys without waiting for the server. */
export function isStopRequest(transcript: string): boolean {
  return STOP.test(
    transcript
      .toLowerCase()
      .replace(/[^a-z]+/g, ' ')
      .trim(),
  );
}
