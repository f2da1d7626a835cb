{% load admin_urls console i18n %}
<div class="card empty-state accent-brand">
  {% if cl.params or cl.page_num > 1 %}
    <span class="icon-tile">{% symbol "search" %}</span>
    <h2 class="console-heading">{% translate "Nothing matches" %}</h2>
    <p>{% translate "Try fewer words, or other filters." %}</p>
    <a class="console-button" href="?">{% translate "Show everything" %}</a>
  {% else %}
    <span class="icon-tile">{% symbol cl.model_admin.icon %}</span>
    <h2 class="console-heading">
      {% blocktranslate with name=cl.opts.verbose_name_plural %}No {{ name }} yet{% endblocktranslate %}
    </h2>
    <p>{{ cl.model_admin.empty_message }}</p>
    <div class="console-actions">
      {% if cl.opts.model_name == "resident" or cl.opts.model_name == "unit" %}
        <a class="console-button filled" href="{% url 'admin:complexes_resident_import_roster' %}">
          {% symbol "upload_file" %}{% translate "Import residents" %}
        </a>
      {% endif %}
      {% if has_add_permission %}
        <a class="console-button" href="{% url cl.opts|admin_urlname:'add' %}">
          {% symbol "add" %}{% blocktranslate with name=cl.opts.verbose_name %}Add {{ name }}{% endblocktranslate %}
        </a>
      {% endif %}
    </div>
  {% endif %}
</div>
