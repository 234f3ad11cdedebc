import { describeClock } from '@athlete/core/units';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Fill, Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { colors, radius, tones, TOUCH_TARGET } from '@/theme';

const NUDGE_SEC = 5;
const THUMB = 24;

interface CutSliderProps {
  end: 'start' | 'end';
  seconds: number;
  wholeSec: number;
  onChange: (seconds: number) => void;
}

/** Chooses how much to cut from one end of a run: by dragging, or finely with the buttons. */
export function CutSlider({ end, seconds, wholeSec, onChange }: CutSliderProps): ReactElement {
  const [width, setWidth] = useState(0);
  // Android measures `locationX` from whichever view the finger has strayed onto.
  const leftEdge = useRef(0);
  const isStart = end === 'start';
  const slide = ({ nativeEvent }: GestureResponderEvent): void => {
    const share = (nativeEvent.pageX - leftEdge.current - THUMB / 2) / (width - THUMB);
    onChange(Math.round((isStart ? share : 1 - share) * wholeSec));
  };

  return (
    <View>
      <Row>
        <Fill>
          <Text variant="strong">
            Cut {describeClock(seconds)} from the {end}
          </Text>
        </Fill>
        <IconButton
          icon="remove"
          fill="neutral"
          label={`Cut less from the ${end}`}
          onPress={() => onChange(seconds - NUDGE_SEC)}
        />
        <IconButton
          icon="add"
          fill="neutral"
          label={`Cut more from the ${end}`}
          onPress={() => onChange(seconds + NUDGE_SEC)}
        />
      </Row>
      <View
        aria-hidden
        style={styles.slider}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={(event) => {
          leftEdge.current = event.nativeEvent.pageX - event.nativeEvent.locationX;
          slide(event);
          // Keeps Android's scroll view from taking the drag.
          return true;
        }}
        onResponderMove={slide}
      >
        <View style={[styles.parts, { flexDirection: isStart ? 'row' : 'row-reverse' }]}>
          <View style={[styles.bar, { flex: seconds, backgroundColor: colors.border }]} />
          <View style={styles.thumb} />
          <View style={[styles.bar, { flex: wholeSec - seconds, backgroundColor: tones.run.ink }]} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { height: TOUCH_TARGET, justifyContent: 'center' },
  parts: { alignItems: 'center', pointerEvents: 'none' },
  bar: { height: 6, borderRadius: radius.round },
  thumb: { width: THUMB, height: THUMB, borderRadius: radius.round, backgroundColor: colors.text },
});
