{% extends "a4.html" %}
{% block title %}{{ translate("inviteSheet.title") }}{% endblock %}

{% block style %}
.invite { font-size: 13pt; line-height: 1.7; text-align: center; overflow-wrap: anywhere; }
.invite h1 { margin: 4mm 0 8mm; padding-bottom: 4mm; border-bottom: 1mm solid #173b8c; color: #173b8c; font-size: 22pt; }
.invite .recipient { margin: 0 0 3mm; font-size: 24pt; font-weight: 700; line-height: 1.4; }
.invite .credential { width: 120mm; margin: 8mm auto; padding: 4mm 6mm 6mm; border: 0.5mm solid #173b8c; border-radius: 6mm; }
.invite .credential p { margin: 0; }
.invite img { display: block; width: 68mm; height: 68mm; margin: 0 auto; }
.invite .code { font: 700 26pt monospace; }
.invite ol { display: inline-block; margin: 0 0 6mm; font-size: 15pt; text-align: left; }
{% endblock %}

{% block content %}
{% for worker, invite in sheets %}
{% set language = worker.user.language %}
<section class="page invite" lang="{{ language }}">
  <p class="secondary">{{ worker.case_number }} · {{ worker.employer_name }}</p>
  <h1>{{ translate("inviteSheet.title", language) }}</h1>
  <p class="recipient">{{ worker.user.display_name }}</p>
  <p>{{ translate("inviteSheet.intro", language, organisation=organisation_name) }}</p>
  <div class="credential">
    <img src="{{ encode_qr_code(invite.invite_code) }}" alt="">
    <p>{{ translate("inviteSheet.code", language) }}</p>
    <p class="code">{{ invite.invite_code }}</p>
  </div>
  <ol>
    {% for step in ["open", "choose", "scan"] %}
    <li>{{ translate("inviteSheet.steps." ~ step, language) }}</li>
    {% endfor %}
  </ol>
  <p>{{ translate("inviteSheet.validity", language, date=format_expiry_date(invite.expires_at, language)) }}</p>
  <p><strong>{{ translate("inviteSheet.privacy", language) }}</strong></p>
</section>
{% endfor %}
{% endblock %}
