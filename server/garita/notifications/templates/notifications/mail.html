{% load i18n %}<!DOCTYPE html>
{# Mail clients drop style sheets and flexbox, so the layout uses tables and inline styles. #}
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="dark">
    <title>{{ content.subject }}</title>
  </head>
  <body style="margin: 0; background: #0b0f19">
    <div style="display: none">{{ content.paragraphs|first }}</div>
    <table role="presentation" width="100%" cellpadding="0" cellspacing="0" bgcolor="#0b0f19">
      <tr>
        <td align="center" style="padding: 32px 16px">
          <table role="presentation" width="100%" cellpadding="0" cellspacing="0"
                 style="max-width: 520px; color: #f9fafb; text-align: left; word-break: break-word;
                        font: 16px/24px Inter, -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif">
            <tr>
              <td style="padding: 0 4px 16px">
                <div style="color: #22d3ee; font-size: 12px; font-weight: 700; letter-spacing: 2px">GARITA</div>
                <div style="font-size: 19px; font-weight: 700">{{ content.complex_name }}</div>
              </td>
            </tr>
            <tr>
              <td bgcolor="#111827" style="padding: 28px 24px; border: 1px solid #242a38; border-radius: 20px">
                <div style="width: 40px; border-top: 4px solid #22d3ee; border-radius: 2px"></div>
                <h1 style="margin: 16px 0 0; font-size: 24px; line-height: 30px">{{ content.heading }}</h1>
                {% for paragraph in content.paragraphs %}
                  <p style="margin: 12px 0 0; color: #cbd5e1">{{ paragraph }}</p>
                {% endfor %}
                {% if content.details %}
                  <table width="100%" cellpadding="0" cellspacing="0" style="margin-top: 20px; font-size: 15px">
                    {% for label, value in content.details %}
                      <tr>
                        <th scope="row" align="left" valign="top"
                            style="padding: 10px 16px 10px 0; border-top: 1px solid #242a38; color: #9ca3af;
                                   font-weight: 400; white-space: nowrap">{{ label }}</th>
                        <td align="right"
                            style="padding: 10px 0; border-top: 1px solid #242a38; color: #f9fafb;
                                   font-weight: 600">{{ value }}</td>
                      </tr>
                    {% endfor %}
                  </table>
                {% endif %}
                {% if content.action_url %}
                  <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="margin-top: 20px">
                    <tr>
                      <td align="center" bgcolor="#22d3ee" style="border-radius: 16px">
                        <a href="{{ content.action_url }}"
                           style="display: block; padding: 16px; color: #0b0f19; font-weight: 700;
                                  text-decoration: none">{{ content.action_label }}</a>
                      </td>
                    </tr>
                  </table>
                {% endif %}
                {% if content.footnote %}
                  <p style="margin: 16px 0 0; color: #9ca3af; font-size: 14px; line-height: 20px">
                    {{ content.footnote }}
                  </p>
                {% endif %}
              </td>
            </tr>
            <tr>
              <td align="center" style="padding-top: 16px; color: #9ca3af; font-size: 12px; line-height: 18px">
                {% translate "Sent automatically by Garita. Please do not reply." %}
              </td>
            </tr>
          </table>
        </td>
      </tr>
    </table>
  </body>
</html>
