<!doctype html>
<!--
  The optional head and body tags are omitted on purpose: Expo appends a script for the release
  entry point to a body element, and this page must load only the development entry point.
-->
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
  <title>Pincite</title>
  <link rel="icon" href="/favicon.svg" />
  <link rel="stylesheet" href="/preview.css" />
  <div id="root"></div>
  <script src="/dev/index.bundle?platform=web&dev=true"></script>
</html>
