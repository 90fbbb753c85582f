export const AUDIO_TOOL_ROUTES = [];
