from django.urls import path

from garita.accounts.views import ConfigView, LoginView, LogoutView

urlpatterns = [
    path("auth/login", LoginView.as_view()),
    path("auth/logout", LogoutView.as_view()),
    path("config", ConfigView.as_view()),
]
