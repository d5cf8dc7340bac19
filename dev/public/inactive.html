<!doctype html>
<html lang="en-GB" style="color-scheme: dark; font-family: sans-serif">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Yagi</title>
  </head>
  <body>
    <p>The preview is open in another tab. <a href="/">Use it here</a></p>
  </body>
</html>
