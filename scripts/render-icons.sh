#!/usr/bin/env bash
# Renders assets/icons/ from assets/art/app-icon.svg. Needs rsvg-convert and ImageMagick.
set -euo pipefail
cd "$(dirname "$0")/../assets/icons"

FOREGROUND_CSS='#icon-layer_background { display: none }'
BACKGROUND_CSS='#icon-layer_foreground { display: none }'
# White on black. The black strokes separate the flame, the rim and the bowl.
SILHOUETTE_CSS='
  rect, circle { fill: black }
  path { fill: white }
  path[fill="url(#icon-light)"] { stroke: black; stroke-width: 3; paint-order: stroke }
  path[fill="url(#icon-rim)"] { stroke: black; stroke-width: 4; paint-order: stroke }
  path[fill="url(#icon-ember)"] { fill: black }
  #icon-1, #icon-2 { display: none }'

# Usage: render_svg CSS CROP_PERCENT SIZE. Writes the central CROP_PERCENT as a PNG of SIZE pixels.
# The drawing has the margin of an Android adaptive icon, which the other icons crop.
render_svg() {
  local stylesheet
  stylesheet=$(mktemp)
  echo "$1" >"$stylesheet"
  rsvg-convert --width 2048 --stylesheet "$stylesheet" ../art/app-icon.svg |
    convert - -gravity center -crop "$2%x$2%+0+0" +repage -resize "$3x$3" png:-
  rm "$stylesheet"
}

# Usage: write_png FILE [CONVERT_OPTION...]
write_png() {
  convert - "${@:2}" -strip -depth 8 -quality 95 "$1"
}

# Usage: write_silhouette FILE. The input's brightness becomes the opacity of a white image.
write_silhouette() {
  write_png "$1" -alpha off -colorspace gray -background white -alpha shape
}

render_svg '' 76 1024 | write_png icon.png -alpha off
render_svg "$FOREGROUND_CSS" 100 432 | write_png adaptive-icon-foreground.png
render_svg "$BACKGROUND_CSS" 100 432 | write_png adaptive-icon-background.png -alpha off
render_svg "$SILHOUETTE_CSS" 100 432 | write_silhouette adaptive-icon-monochrome.png
render_svg "$SILHOUETTE_CSS" 63 96 | write_silhouette notification-icon.png
# Android masks the splash icon with a circle, and the bowl needs its own background on maroon.
render_svg '' 76 600 | write_png splash-icon.png \
  \( -size 600x600 xc:none -draw 'circle 299.5,299.5 299.5,16' \) -compose DstIn -alpha set -composite
