import type { Point } from '@releve/core';
import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { Marker, PROVIDER_GOOGLE } from 'react-native-maps';
import * as z from 'zod';
import { corners, usePalette } from '@/theme';

const SPAN_DEGREES = 0.012;

const mapSettingSchema = z.object({ platformsWithMap: z.array(z.string()).default([]) });

// Google's map view crashes a build that has no key for it.
const hasMapKey = () =>
  mapSettingSchema.parse(Constants.expoConfig?.extra ?? {}).platformsWithMap.includes(Platform.OS);

/** A still map around the venue. Where there is none, the address beside it is all that shows. */
export function VenueMap({ point, label }: { point: Point; label: string }) {
  const { t } = useTranslation();
  const palette = usePalette();
  if (!hasMapKey()) return null;
  const coordinate = { latitude: point.lat, longitude: point.lng };
  return (
    <View accessible role="img" aria-label={t('common.mapOf', { name: label })} style={styles.frame}>
      <MapView
        provider={PROVIDER_GOOGLE}
        region={{ ...coordinate, latitudeDelta: SPAN_DEGREES, longitudeDelta: SPAN_DEGREES }}
        toolbarEnabled={false}
        style={StyleSheet.absoluteFill}
      >
        <Marker coordinate={coordinate} pinColor={palette.accentFill} />
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({
  // Touches pass through, so that a finger on the map still scrolls the page.
  frame: { height: 160, borderRadius: corners.panel, overflow: 'hidden', pointerEvents: 'none' },
});
