<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Cassis preview</title>
    <link rel="icon" href="/logo.svg" />
    <link rel="stylesheet" href="/fonts.css" />
    <link rel="stylesheet" href="/layout.css" />
    <link rel="stylesheet" href="/panel.css" />
  </head>
  <body>
    <iframe title="Phone" src="/phone.html"></iframe>
    <aside id="panel" aria-label="Dev panel"></aside>
  </body>
</html>
