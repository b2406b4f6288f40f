{% extends "base.html" %}
{% from "field.html" import render_field with context %}

{% block language_link %}
  {% if locale == "ja" %}
    <a href="delete-account?lang=en" lang="en">English</a>
  {% else %}
    <a href="delete-account?lang=ja" lang="ja">日本語</a>
  {% endif %}
{% endblock %}

{% block content %}
  <h1>{{ text.title }}</h1>
  <p>{{ text.introduction }}</p>
  <dl class="card">
    <div>
      <dt>{{ text.immediate_title }}</dt>
      <dd>{{ text.immediate_body }}</dd>
    </div>
    <div>
      <dt>{{ text.purged_title }}</dt>
      <dd>{{ text.purged_body }}</dd>
    </div>
    <div>
      <dt>{{ text.retained_title }}</dt>
      <dd>{{ text.retained_body }}</dd>
    </div>
  </dl>
  <form class="card" method="post" action="delete-account?lang={{ locale }}">
    {{ render_field("email", text.email_label, text.email_error, "email", "email") }}
    <button>{{ text.send_code }}</button>
  </form>
{% endblock %}
