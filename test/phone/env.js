// Replaces `@env`. The port is read at run time, because Jest would cache an inlined value.
exports.BUNTING_PORT = process.env.BUNTING_PORT;
exports.MAPBOX_ACCESS_TOKEN = 'pk.test';
