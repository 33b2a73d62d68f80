const { readFileSync } = require('node:fs');
const { Skia } = require('@shopify/react-native-skia');

const FONT_PATH = require.resolve('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf');

// Jest gives every asset the same id and serves none, so Skia reads one real font for all of them.
Skia.Data.fromURI = async () => Skia.Data.fromBytes(new Uint8Array(readFileSync(FONT_PATH)));
