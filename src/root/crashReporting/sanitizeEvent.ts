import type { ErrorEvent, Exception, StackFrame } from '@sentry/react-native';

const ERROR_TYPE_PATTERN = /^\w*(Error|Exception)$/;
const BUNDLE_FILENAMES = ['app:///main.jsbundle', 'app:///index.android.bundle'];

/** A stack trace begins with the message, so the SDK can parse a line of a note as a frame. */
function sanitizeFrame(frame: StackFrame, message: string): StackFrame {
  return {
    filename: BUNDLE_FILENAMES.find((filename) => filename === frame.filename),
    function: frame.function && !message.includes(frame.function) ? frame.function : undefined,
    lineno: frame.lineno,
    colno: frame.colno,
    in_app: frame.in_app,
  };
}

function sanitizeException({ type = '', value = '', mechanism, stacktrace }: Exception): Exception {
  return {
    type: ERROR_TYPE_PATTERN.test(type) ? type : 'Error',
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: stacktrace && {
      frames: stacktrace.frames?.map((frame) => sanitizeFrame(frame, value)),
    },
  };
}

/** Builds the event to send from an allow-list. Messages are omitted: they may quote user text. */
export function sanitizeEvent(event: ErrorEvent): ErrorEvent {
  return {
    type: undefined,
    event_id: event.event_id,
    timestamp: event.timestamp,
    platform: event.platform,
    level: event.level,
    release: event.release,
    environment: event.environment,
    debug_meta: event.debug_meta,
    exception: { values: event.exception?.values?.map(sanitizeException) },
  };
}
