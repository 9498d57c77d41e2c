<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{title}}</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/assets/page.css" />
    <link rel="stylesheet" href="/assets/screen.css" />
    <link rel="stylesheet" href="/assets/graphics.css" />
  </head>
  <body>
    {{content}} {{bridgeScript}}
  </body>
</html>
