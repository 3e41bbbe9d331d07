import { BODY_AREAS, type BodyArea } from '@remanso/core/content';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Card } from '@/components/card';
import { Chip } from '@/components/chip';
import { Text } from '@/components/text';
import { BodyFigure, FIGURE, type Side } from './body-figure';

type Zone = [area: BodyArea, x: number, y: number, width: number, height: number];

const LIMBS: Zone[] = [
  ['legs', 30, 196, 88, 104],
  ['arms', 0, 106, 44, 106],
  ['arms', 104, 106, 44, 106],
];

/** Larger than the shapes beneath them, so that each area takes a thumb on at least one side. */
const ZONES: Record<Side, Zone[]> = {
  front: [
    ['head', 30, 0, 88, 44],
    ['face', 30, 44, 88, 44],
    ['neck', 30, 88, 88, 22],
    ['chest', 44, 110, 60, 44],
    ['belly', 44, 154, 60, 44],
    ...LIMBS,
  ],
  behind: [['head', 30, 0, 88, 72], ['neck', 30, 72, 88, 44], ['back', 44, 116, 60, 80], ...LIMBS],
};

const share = (part: number, whole: number) => `${(part / whole) * 100}%` as const;

/** The drawing is for pointing at. The list under it offers the same areas to screen readers and keyboards. */
export function BodyPicker({ onPick }: { onPick(area: BodyArea): void }) {
  const { t } = useTranslation();
  const [lit, setLit] = useState<BodyArea>();
  const handlersFor = (area: BodyArea) => ({
    onHoverIn: () => setLit(area),
    onHoverOut: () => setLit(undefined),
    onPressIn: () => setLit(area),
    onPressOut: () => setLit(undefined),
    onPress: () => onPick(area),
  });
  return (
    <>
      <Card>
        <Text role="heading" aria-level={2} variant="title" className="text-center">
          {t('biodecoding.question')}
        </Text>
        <View aria-hidden className="flex-row justify-evenly">
          {(['front', 'behind'] as const).map((side) => (
            <View key={side} className="max-w-40 flex-1 gap-1">
              <View testID={`body-${side}`} style={{ aspectRatio: FIGURE.width / FIGURE.height }}>
                <BodyFigure side={side} lit={lit} />
                {ZONES[side].map(([area, x, y, width, height], index) => (
                  <Pressable
                    key={index}
                    tabIndex={-1}
                    {...handlersFor(area)}
                    style={{
                      position: 'absolute',
                      left: share(x, FIGURE.width),
                      top: share(y, FIGURE.height),
                      width: share(width, FIGURE.width),
                      height: share(height, FIGURE.height),
                    }}
                  />
                ))}
              </View>
              <Text variant="tiny" tone="muted" className="text-center">
                {t(`biodecoding.${side}`)}
              </Text>
            </View>
          ))}
        </View>
      </Card>
      <View
        role="group"
        aria-label={t('biodecoding.area')}
        className="flex-row flex-wrap justify-center gap-2"
      >
        {BODY_AREAS.map((area) => (
          <Chip key={area} label={t(`biodecoding.areas.${area}`)} {...handlersFor(area)} />
        ))}
      </View>
    </>
  );
}
