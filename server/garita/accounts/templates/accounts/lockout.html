<!doctype html>
<html lang="{{ LANGUAGE_CODE }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Garita</title>
    <style>
      body {
        display: grid;
        place-content: center;
        min-height: 100vh;
        margin: 0 24px;
        background: #0b0f19;
        color: #f9fafb;
        font-family: system-ui, sans-serif;
        text-align: center;
      }
      h1 {
        color: #22d3ee;
      }
    </style>
  </head>
  <body>
    <main>
      <h1>Garita</h1>
      <p>{{ message }}</p>
    </main>
  </body>
</html>
