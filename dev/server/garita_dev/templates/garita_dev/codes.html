<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Garita demo codes</title>
    <style>
      body {
        margin: 32px;
        background: #0b0f19;
        color: #f9fafb;
        font-family: system-ui, sans-serif;
      }
      main {
        display: grid;
        grid-template-columns: repeat(auto-fill, 240px);
        gap: 64px;
      }
      figure {
        margin: 0;
        line-height: 1.6;
      }
      img {
        border-radius: 16px;
        background: white;
      }
      code {
        display: block;
        color: #9ca3af;
      }
    </style>
  </head>
  <body>
    <h1>Demo codes</h1>
    <main>
      {% for code in codes %}
      <figure>
        <img src="{{ code.url }}" alt="QR code" />
        <figcaption>{{ code.description }}<code>{{ code.token }}</code></figcaption>
      </figure>
      {% endfor %}
    </main>
  </body>
</html>
