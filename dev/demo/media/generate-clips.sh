#!/usr/bin/env bash
# Regenerates clips/ from artwork/. Needs ffmpeg with libx264. The output is committed.
set -euo pipefail
cd "$(dirname "$0")"

readonly LIVE_SECONDS=12
readonly RECORDING_SECONDS=3600
readonly AUDIO_OPTIONS=(-c:a aac -b:a 16k -ac 1 -ar 24000)

run_ffmpeg() {
  ffmpeg -y -loglevel error "$@"
}

print_tone_source() {
  echo "sine=frequency=$1:duration=$LIVE_SECONDS,volume=0.05"
}

# The pan goes there and back once for each unit of the cycle expression, so a loop has no cut.
print_pan_filter() {
  local cycle_expression=$1
  echo "scale=1040:-2,setsar=1,format=yuv420p,loop=-1:1,setpts=N/15/TB,fps=15," \
    "crop=960:540:'40-40*cos(2*PI*($cycle_expression))':22"
}

# The extension is .mpegts because tools treat .ts as TypeScript.
generate_live_clip() {
  local name=$1
  shift
  run_ffmpeg -i "artwork/$name.jpg" -f lavfi -i "$(print_tone_source 220)" \
    -map 0:v -map 1:a -metadata:s:a:0 language=eng "$@" \
    -vf "$(print_pan_filter "t/$LIVE_SECONDS")" -t $LIVE_SECONDS \
    -c:v libx264 -crf 27 -g 90 -bf 0 "${AUDIO_OPTIONS[@]}" -f mpegts "clips/$name.mpegts"
}

# A full hour, so that resume positions and scrubbing are realistic. To stay small, it slows down
# to one frame in 2 seconds after the first 36 seconds.
generate_recording_clip() {
  local filter
  filter="$(print_pan_filter 'min(t,36)/18+t/600'),select='lt(t,36)+not(mod(n,30))'"
  run_ffmpeg -i "artwork/$1.jpg" -vf "$filter" -fps_mode vfr -t $RECORDING_SECONDS \
    -c:v libx264 -preset veryfast -qp 26 -g 300 -bf 0 -movflags +faststart "clips/$1.mp4"
}

generate_live_clip lighthouse -map 1:a -metadata:s:a:1 language=deu
for name in aurora balloons city-night concert newsroom planet stadium viaduct; do
  generate_live_clip "$name"
done
# One audio frame in each PES packet lets the stand-in compute the exact duration of the loop.
run_ffmpeg -f lavfi -i "$(print_tone_source 330)" "${AUDIO_OPTIONS[@]}" \
  -f mpegts -pes_payload_size 0 -muxdelay 0 clips/radio.mpegts
for name in harbour-moon forest-mist; do
  generate_recording_clip "$name"
done
