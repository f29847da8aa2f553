#!/bin/sh
# Composes this directory's images from the output of `npm run screenshots`. Needs ImageMagick.
set -eu
output_directory=$(cd "$(dirname "$0")" && pwd)
cd "$output_directory/../../screenshots"

# Arguments: the image's name, then its screens from left to right.
compose_strip() {
  output_path="$output_directory/$1.webp"
  shift
  convert $(printf '%s.default.png ' "$@") -bordercolor '#2c2e31' -border 1 \
    -bordercolor black -border 12 +append -border 12 -quality 88 "$output_path"
}

compose_strip garage garage/today garage/jobs garage/job-card garage/insights
compose_strip closing-the-day garage/takings garage/receivables garage/hours garage/follow-ups
compose_strip job-estimate garage/new-job garage/job-inspection garage/add-work garage/job-card-draft
compose_strip corrections garage/job-menu garage/edit-job garage/cancel-sheet garage/job-changes
compose_strip parts garage/inventory garage/part garage/to-order garage/on-order
compose_strip job-payment garage/my-work garage/job-card-ready garage/invoice garage/payment-sheet
compose_strip set-up garage/setup garage/settings garage/services garage/staff
compose_strip owner owner/home owner/job owner/garage owner/vehicle
compose_strip bookings garage/appointments garage/requests tracking/booking-page garage/quote
