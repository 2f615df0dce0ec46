import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Line, Path, Rect, Text as SvgText } from 'react-native-svg';

import { Text, useTheme } from '../../../components';
import { fonts } from '../../../constants/typography';
import type { AmountRange } from '../../../domain/dosing/calculateDose';
import { listGraduations, selectSyringe } from '../../../domain/dosing/volume';

const WIDTH = 300;
const HEIGHT = 68;
const AXIS_Y = 26;
const BARREL = { x: 26, y: 8, width: 240, height: 36 };
const SCALE_WIDTH = 222;
const STOPPER_WIDTH = 10;
const THUMB_REST_X = 293;

/** Renders nothing for a volume that no syringe holds. A range's optional part is paler. */
export function SyringeDrawing({ volumeMl }: { volumeMl: AmountRange }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const syringe = selectSyringe(volumeMl.high);
  if (!syringe) {
    return null;
  }
  const capacity = syringe.capacityMl;
  const getWidth = (ml: number) => (ml / capacity) * SCALE_WIDTH;
  const lowWidth = getWidth(volumeMl.low.toNumber());
  const highWidth = getWidth(volumeMl.high.toNumber());
  const stopperX = BARREL.x + highWidth;
  const graduations = listGraduations(syringe);
  const outline = { stroke: colors.fieldBorder, strokeWidth: 1.5 };
  return (
    <View
      accessible
      role="img"
      aria-label={t('dosing.result.syringeDrawing', { capacity })}>
      <View style={{ aspectRatio: WIDTH / HEIGHT }}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
          <Path
            d={`M${BARREL.x} ${BARREL.y} L15 ${AXIS_Y - 5} L2 ${AXIS_Y - 3} v6 L15 ${AXIS_Y + 5} L${BARREL.x} ${BARREL.y + BARREL.height} z`}
            fill={colors.inset}
            strokeLinejoin="round"
            {...outline}
          />
          <Rect {...BARREL} fill={colors.inset} />
          <Rect
            {...BARREL}
            width={highWidth}
            fill={colors.accentFill}
            opacity={0.35}
          />
          <Rect {...BARREL} width={lowWidth} fill={colors.accentFill} />
          <Rect
            x={stopperX}
            y={AXIS_Y - 4}
            width={THUMB_REST_X - stopperX}
            height={8}
            fill={colors.fieldBorder}
            opacity={0.6}
          />
          <Rect
            {...BARREL}
            x={stopperX}
            width={STOPPER_WIDTH}
            rx={2}
            fill={colors.text}
          />
          <Rect
            {...BARREL}
            x={THUMB_REST_X}
            width={5}
            rx={2.5}
            fill={colors.fieldBorder}
          />
          <Rect {...BARREL} fill="none" {...outline} />
          <Rect
            x={BARREL.x + BARREL.width}
            y={0}
            width={5}
            height={AXIS_Y * 2}
            rx={2.5}
            fill={colors.fieldBorder}
          />
          {graduations.map(({ ml, isLabeled }) => (
            <Line
              key={ml}
              x1={BARREL.x + getWidth(ml)}
              x2={BARREL.x + getWidth(ml)}
              y1={BARREL.y + BARREL.height - (isLabeled ? 14 : 7)}
              y2={BARREL.y + BARREL.height + (isLabeled ? 5 : 0)}
              stroke={colors.text}
              strokeWidth={isLabeled ? 1.25 : 0.75}
            />
          ))}
          {graduations
            .filter(({ isLabeled }) => isLabeled)
            .map(({ ml }) => (
              <SvgText
                key={ml}
                x={BARREL.x + getWidth(ml)}
                y={HEIGHT - 4}
                textAnchor="middle"
                fontFamily={fonts.semibold}
                fontSize={13}
                fill={colors.secondary}>
                {String(ml)}
              </SvgText>
            ))}
        </Svg>
      </View>
      <Text variant="caption" tone="secondary" isCentered>
        {t('dosing.result.syringe', { capacity })}
      </Text>
    </View>
  );
}
