from django.urls import path

from garita.portal.services.sign_in import INVITATION_LINK, SIGN_IN_LINK
from garita.portal.views import account, chat, home, parcels, passes, sign_in

app_name = "portal"

urlpatterns = [
    path("", home.show_home, name="home"),
    path("sign-in/", sign_in.request_link, name="sign-in"),
    path("sign-in/confirm/", sign_in.confirm_link, {"link_type": SIGN_IN_LINK}, name="sign-in-confirm"),
    path("invitation/", sign_in.confirm_link, {"link_type": INVITATION_LINK}, name="invitation"),
    path("sign-out/", sign_in.sign_out, name="sign-out"),
    path("settings/", account.edit_settings, name="settings"),
    path("settings/replace-qr/", account.replace_qr_code, name="qr-replace"),
    path("parcels/", parcels.list_parcels, name="parcels"),
    path("parcels/<uuid:parcel_id>/photo/", parcels.show_photo, name="parcel-photo"),
    path("passes/", passes.list_passes, name="passes"),
    path("passes/new/", passes.create_pass, name="pass-create"),
    path("passes/<uuid:pass_id>/", passes.show_pass, name="pass-detail"),
    path("passes/<uuid:pass_id>/renew/", passes.create_pass, name="pass-renew"),
    path("passes/<uuid:pass_id>/revoke/", passes.revoke_pass, name="pass-revoke"),
    path("guest/<uuid:share_id>/", passes.show_guest_pass, name="guest-pass"),
    path("chat/", chat.show_chat, name="chat"),
    path("chat/messages/", chat.list_messages, name="chat-messages"),
    path("chat/messages/before/<uuid:before_id>/", chat.list_messages, name="chat-older-messages"),
    path("chat/photos/", chat.upload_photo, name="chat-photo-upload"),
    path("chat/photos/<uuid:key>/", chat.show_photo, name="chat-photo"),
]
