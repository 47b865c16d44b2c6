package main

import (
	"bufio"
	"errors"
	"net/http"

	"github.com/spf13/cobra"

	"pincite/server/internal/apperror"
	"pincite/server/internal/model"
)

func newLoginCommand(server *serverConnection) *cobra.Command {
	return &cobra.Command{
		Use:   "login <email>",
		Short: "Sign in with a code sent by email",
		Args:  cobra.ExactArgs(1),
		RunE: func(command *cobra.Command, arguments []string) error {
			email, client := arguments[0], server.newGuestClient()
			if err := client.Call(command.Context(), http.MethodPost, "/auth/code", model.CodeRequest{Email: email}, nil); err != nil {
				return err
			}
			command.Printf("Enter the code sent to %s: ", email)
			for input := bufio.NewScanner(command.InOrStdin()); input.Scan(); {
				var credentials model.Credentials
				err := client.Call(command.Context(), http.MethodPost, "/auth/verify", model.VerifyRequest{Email: email, Code: input.Text()}, &credentials)
				if apperror.HasCode(err, model.ErrorCodeCodeIncorrect) {
					command.Print("That code is incorrect. Enter it again: ")
					continue
				}
				if err == nil {
					err = server.saveToken(credentials.Token)
				}
				if err == nil {
					command.Println("Signed in.")
				}
				return err
			}
			return errors.New("standard input ended before a correct code")
		},
	}
}

func newLogoutCommand(server *serverConnection) *cobra.Command {
	return &cobra.Command{
		Use:   "logout",
		Short: "Revoke and delete the stored token",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			err := server.callAsEditor(command.Context(), http.MethodPost, "/auth/logout", nil, nil)
			if err != nil && !apperror.HasCode(err, model.ErrorCodeUnauthorized) && !apperror.HasCode(err, model.ErrorCodeAccountDeleted) {
				return err
			}
			return server.removeToken()
		},
	}
}
