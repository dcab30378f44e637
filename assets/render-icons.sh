#!/bin/sh
# Renders every PNG in this directory from mark.svg. Requires Chromium and ImageMagick.
# Arguments are passed to Chromium, for example --no-sandbox in a container.
set -eu
cd "$(dirname "$0")"

temporary_directory=$(mktemp -d)
trap 'rm -r "$temporary_directory"' EXIT

# ImageMagick's own SVG renderer adds a stroke and flattens curves, so Chromium rasterises the mark.
printf '<body style="margin:0"><img width="1024" src="%s/mark.svg">' "$PWD" \
  >"$temporary_directory/mark.html"
chromium --headless "$@" --default-background-color=00000000 --window-size=1200,1400 \
  --screenshot="$temporary_directory/mark.png" "$temporary_directory/mark.html"

# Usage: render_icon MARK_SIZE_PX MARK_COLOR BACKGROUND_COLOR OUTPUT_FILE
render_icon() {
  convert "$temporary_directory/mark.png" -crop 1024x1024+0+0 +repage -resize "$1x$1" \
    -fill "$2" -colorize 100 -background "$3" -gravity center -extent 1024x1024 -strip "$4"
}

# PNG24: the App Store rejects an icon with an alpha channel.
render_icon 660 '#5cc8ff' '#09090b' PNG24:icon.png
# 410 px keeps the mark inside Android's safe zone, a circle of 66/108 of the canvas.
render_icon 410 '#5cc8ff' none PNG32:adaptive-icon.png
render_icon 410 '#ffffff' none PNG32:monochrome-icon.png
render_icon 1024 '#5cc8ff' none PNG32:splash-icon.png
