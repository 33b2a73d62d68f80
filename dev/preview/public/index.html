<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>%WEB_TITLE%</title>
    <link
      rel="icon"
      href="data:image/svg+xml,<svg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 2 2'><circle cx='1' cy='1' r='1' fill='%23FF5233'/></svg>"
    />
    <link rel="stylesheet" href="/device.css" />
    <link rel="stylesheet" href="/controls.css" />
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
