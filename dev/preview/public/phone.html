<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Cassis</title>
    <link rel="icon" href="/logo.svg" />
    <link rel="stylesheet" href="/fonts.css" />
    <link rel="stylesheet" href="/phone.css" />
  </head>
  <body>
    <div id="app"></div>
    <div id="status-bar" aria-hidden="true"></div>
    <script>
      async function showBundleError(bundleUrl) {
        const { message } = await (await fetch(bundleUrl)).json();
        const output = document.createElement('pre');
        output.textContent = message.replace(/\u001b\[[\d;]*m/g, '');
        document.getElementById('app').append(output);
        throw new Error(output.textContent);
      }
    </script>
    <script
      defer
      src="/preview.js"
      onerror="showBundleError(this.src)"
    ></script>
  </body>
</html>
