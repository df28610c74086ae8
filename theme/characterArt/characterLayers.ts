/** A character as SVG fragments in a 120 × 120 viewBox. Each list is in painting order. */
export interface CharacterLayers {
  /** Painted below the face: the head and the hair. */
  background: readonly string[];
  naggingFace: readonly string[];
  /** Painted above the face, such as a hat or glasses. */
  foreground: readonly string[];
}
