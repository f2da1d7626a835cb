{% load portal %}
<p class="banner accent-{{ accent|default:'danger' }}" role="alert">{% icon icon_name|default:"alert-circle" %}<span>{{ text }}</span></p>
