/** The name of the widget in app.config.ts, on both platforms. */
export const WIDGET_NAME = 'NextSession';
