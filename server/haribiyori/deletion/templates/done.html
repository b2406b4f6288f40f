{% extends "base.html" %}

{% block content %}
  <div class="card">
    <h1>{{ text.done_title }}</h1>
    <p>{{ text.done_message }}</p>
  </div>
{% endblock %}
