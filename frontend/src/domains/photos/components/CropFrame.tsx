import {
  CROP_CORNERS,
  type CropArea,
  type ImageSize,
  moveCropArea,
  moveCropCorner,
} from "@bielora/core/photos/cropArea";
import { type ReactNode, useRef } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { LIGHT_PALETTE, MIN_TOUCH_SIZE, RADIUS } from "../../../theme/tokens";

interface CropFrameProps {
  /** The displayed size of the image under the frame. */
  imageSize: ImageSize;
  area: CropArea;
  onChange(area: CropArea): void;
}

interface DragHandleProps extends CropFrameProps {
  /** Receives the area at the start of the drag, and the distance in fractions of the image. */
  applyDrag(area: CropArea, deltaX: number, deltaY: number): CropArea;
  style: StyleProp<ViewStyle>;
  testID?: string;
  children?: ReactNode;
}

function DragHandle({
  imageSize,
  area,
  onChange,
  applyDrag,
  ...viewProps
}: DragHandleProps): ReactNode {
  const dragStart = useRef({ area, pageX: 0, pageY: 0 });
  return (
    <View
      {...viewProps}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={({ nativeEvent: { pageX, pageY } }) => {
        dragStart.current = { area, pageX, pageY };
      }}
      onResponderMove={({ nativeEvent: { pageX, pageY } }) => {
        const start = dragStart.current;
        const deltaX = (pageX - start.pageX) / imageSize.width;
        const deltaY = (pageY - start.pageY) / imageSize.height;
        onChange(applyDrag(start.area, deltaX, deltaY));
      }}
    />
  );
}

/** The margin around the image, in which the corner handles still receive touches. */
export const CROP_MARGIN = MIN_TOUCH_SIZE / 2;

/** Covers a parent that holds the image inside a padding of `CROP_MARGIN`. */
export function CropFrame(props: CropFrameProps): ReactNode {
  const { imageSize, area } = props;
  const { width, height } = imageSize;
  const selection = {
    left: area.left * width,
    top: area.top * height,
    width: (area.right - area.left) * width,
    height: (area.bottom - area.top) * height,
  };
  return (
    <>
      <View style={[styles.mask, imageSize]}>
        <DragHandle {...props} applyDrag={moveCropArea} style={[styles.selection, selection]} />
      </View>
      {CROP_CORNERS.map((corner) => (
        <DragHandle
          {...props}
          key={corner.join("-")}
          testID={`crop-${corner.join("-")}`}
          applyDrag={(start, deltaX, deltaY) => moveCropCorner(start, corner, deltaX, deltaY)}
          style={[styles.handle, { left: area[corner[0]] * width, top: area[corner[1]] * height }]}
        >
          <View style={styles.knob} />
        </DragHandle>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  mask: { position: "absolute", left: CROP_MARGIN, top: CROP_MARGIN, overflow: "hidden" },
  selection: {
    position: "absolute",
    borderWidth: 2,
    borderColor: LIGHT_PALETTE.card,
    // Dims everything outside the selection.
    boxShadow: "0px 0px 0px 1000px rgba(2, 6, 23, 0.55)",
  },
  handle: {
    position: "absolute",
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
  knob: {
    width: 22,
    height: 22,
    borderRadius: RADIUS.pill,
    borderWidth: 3,
    borderColor: LIGHT_PALETTE.card,
    backgroundColor: LIGHT_PALETTE.primary,
  },
});
